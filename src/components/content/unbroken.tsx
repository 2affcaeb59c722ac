import type { ReactNode } from 'react';
import { Text } from 'react-native';

const LENGTH = /(\d+(?:'?-\d+)+(?:\/\d+)?″?|[\d.]+ mm\b)/;

/** Keeps each length among words on one line. A browser would break `25-5/16″` at its hyphen, and `3.2 mm` at its space. */
export const unbroken = (words: ReactNode) =>
  typeof words === 'string' && words.includes(' ') && LENGTH.test(words)
    ? words.split(LENGTH).map((part, i) =>
        i % 2 ? (
          <Text key={i} numberOfLines={1}>
            {part}
          </Text>
        ) : (
          part
        ),
      )
    : words;
