// The app passes the token in the URL's fragment, which is never sent to a server or written to a log.
const parameters = Object.fromEntries(new URLSearchParams(location.hash.slice(1)));

const COLOR_NAMES = ['background', 'text', 'accent'];

/** By error name. Loading the file again cannot fix these. */
const PERMANENT_FAILURE_MESSAGES = {
  PasswordException: 'This PDF needs a password. Download it to open it in another app.',
  InvalidPDFException: "This PDF is damaged and can't be shown. You can still download it.",
};

const statusElement = document.getElementById('status');
const retryButton = document.getElementById('retry');

async function showDocument() {
  const { kind, fileId, version, token } = parameters;
  // Relative, so that a server under a sub-path works and the token can go to no other host.
  const url = new URL(`../../files/${encodeURIComponent(fileId)}/download?version=${Number(version)}`, location.href);
  const { renderDocument } = await import(kind === 'pdf' ? './render-pdf.js' : './render-text.js');
  const headers = { Authorization: `Bearer ${token}` };
  statusElement.textContent = await renderDocument(document.getElementById('content'), url.href, headers);
}

function showFailure(error) {
  const permanentMessage = PERMANENT_FAILURE_MESSAGES[error.name];
  statusElement.textContent = permanentMessage ?? "Couldn't load the preview";
  retryButton.hidden = permanentMessage !== undefined;
}

for (const name of COLOR_NAMES) document.documentElement.style.setProperty(`--${name}`, parameters[name]);
retryButton.addEventListener('click', () => location.reload());
showDocument().catch(showFailure);
