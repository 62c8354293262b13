let clipboardText = '';

export async function getStringAsync() {
  return clipboardText;
}

export async function setStringAsync(text: string) {
  clipboardText = text;
  return true;
}
