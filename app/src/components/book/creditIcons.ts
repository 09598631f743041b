import Building2 from 'lucide-react-native/icons/building-2';
import Feather from 'lucide-react-native/icons/feather';
import Languages from 'lucide-react-native/icons/languages';

export const CREDIT_ICONS = { author: Feather, translator: Languages, publisher: Building2 };
