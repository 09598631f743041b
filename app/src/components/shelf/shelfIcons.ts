import type { Shelf } from '@derkenar/contract';
import type { LucideIcon } from 'lucide-react-native';
import BookCheck from 'lucide-react-native/icons/book-check';
import BookOpen from 'lucide-react-native/icons/book-open';
import BookX from 'lucide-react-native/icons/book-x';
import Bookmark from 'lucide-react-native/icons/bookmark';

export const SHELF_ICONS: Record<Shelf, LucideIcon> = {
  read: BookCheck,
  reading: BookOpen,
  want: Bookmark,
  not_finished: BookX,
};
