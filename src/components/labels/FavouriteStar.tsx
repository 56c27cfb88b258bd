/** Marks a favourite label in a list. */
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { t } from '@/i18n';

export const FavouriteStar = () => (
  <View role="img" aria-label={t('Favourite')}>
    <Icon name="star" size={13} />
  </View>
);
