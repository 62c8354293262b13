import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { recordSearch } from './recent-searches-store';

const DEBOUNCE_DELAY_MS = 200;

interface SearchInput {
  text: string;
  /** The trimmed text, as it was at the last pause in typing. */
  query: string;
  changeText(text: string): void;
  /** Searches at once. */
  submitText(text: string): void;
}

/** A query becomes a recent search when it is submitted or the user leaves the screen, and not at each keystroke. */
export function useSearchInput(): SearchInput {
  const [text, setText] = useState('');
  const [query, setQuery] = useState('');
  const queryRef = useRef(query);

  useEffect(() => {
    queryRef.current = text.trim();
    const timer = setTimeout(() => setQuery(text.trim()), text === '' ? 0 : DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [text]);

  const handleScreenBlur = useCallback(() => {
    Keyboard.dismiss();
    recordSearch(queryRef.current);
  }, []);
  useFocusEffect(useCallback(() => handleScreenBlur, [handleScreenBlur]));

  function submitText(submittedText: string): void {
    setText(submittedText);
    setQuery(submittedText.trim());
    recordSearch(submittedText.trim());
  }

  return { text, query, changeText: setText, submitText };
}
