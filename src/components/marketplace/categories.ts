import {CATEGORIES, type Category} from '../../../domain/marketplace/models';
import {colors} from '../../styles/tokens';
import {Clapperboard, Mic, Palette, Shirt, type Icon} from '../ui/icons';

export const CATEGORY_LOOKS: Record<
  Category,
  {label: string; unit: string; icon: Icon; color: string}
> = {
  merch: {label: 'Merch', unit: 'item', icon: Shirt, color: colors.accent},
  art: {label: 'Art', unit: 'piece', icon: Palette, color: colors.art},
  podcast: {label: 'Podcast', unit: 'show', icon: Mic, color: colors.link},
  content: {
    label: 'Content',
    unit: 'title',
    icon: Clapperboard,
    color: colors.live,
  },
};

export const CATEGORY_CHOICES = CATEGORIES.map(value => ({
  value,
  label: CATEGORY_LOOKS[value].label,
}));
