import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { EmptyProps } from '../../ui';

export const NO_RESULTS: EmptyProps = {
  glyph: ScrollText,
  title: 'No results yet',
  detail: 'A match appears here once its result is confirmed.',
};
