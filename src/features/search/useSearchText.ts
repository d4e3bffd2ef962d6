import { useState } from 'react';
import { useDebounce } from 'use-debounce';

const DEBOUNCE_MS = 250;

type SearchText = {
  text: string;
  setText: (text: string) => void;
  /** The trimmed and debounced `text`, or undefined when it is blank. */
  query: string | undefined;
};

export function useSearchText(): SearchText {
  const [text, setText] = useState('');
  const [query] = useDebounce(text.trim(), DEBOUNCE_MS);
  return { text, setText, query: query || undefined };
}
