import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Text, type TextProps } from './Text';

type AnnouncedTextProps = TextProps & { children: string };

/** An error or a status, which a screen reader speaks when it appears or changes. */
export function AnnouncedText(props: AnnouncedTextProps) {
  useAnnouncement(props.children);
  return <Text {...props} />;
}
