import { Fragment, type ReactNode } from 'react';
import { Linking, Platform, Text } from 'react-native';
import { findLinks } from './find-links';
import { toast } from './toast';

/** In a browser it is a real anchor, with its keyboard use and its menu. */
const opening = (url: string): object =>
  Platform.OS === 'web'
    ? { href: url, hrefAttrs: { target: '_blank', rel: 'noopener noreferrer nofollow ugc' } }
    : { onPress: () => Linking.openURL(url).catch(() => toast("This link can't be opened.")) };

interface Props {
  text: string;
  /** Shows what lies between the links. */
  plain?(text: string): ReactNode;
}

/** What a person wrote, with its web links opening. It goes inside a `Text`, whose type and colour it takes. */
export function LinkedText({ text, plain = (words) => words }: Props): ReactNode {
  return findLinks(text).map((piece) =>
    piece.link ? (
      <Text key={piece.at} role="link" style={{ textDecorationLine: 'underline' }} {...opening(piece.text)}>
        {piece.text}
      </Text>
    ) : (
      <Fragment key={piece.at}>{plain(piece.text)}</Fragment>
    ),
  );
}
