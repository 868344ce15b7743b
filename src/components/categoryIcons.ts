import type { LucideIcon } from 'lucide-react-native';
import BedDouble from 'lucide-react-native/icons/bed-double';
import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import House from 'lucide-react-native/icons/house';
import KeyRound from 'lucide-react-native/icons/key-round';
import Users from 'lucide-react-native/icons/users';
import Warehouse from 'lucide-react-native/icons/warehouse';

import type { Category } from '../models/place';

export const CATEGORY_ICONS: Record<Category, LucideIcon> = {
  home: House,
  friend: Users,
  rental: BedDouble,
  gym: Dumbbell,
  garage: Warehouse,
  office: BriefcaseBusiness,
  other: KeyRound,
};
