import type { ReactNode } from 'react';
import { Image, Pressable, StyleSheet, View } from 'react-native';
import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import ImageOff from 'lucide-react-native/icons/image-off';

import { Icon } from '../../../components/Icon';
import { Spinner } from '../../../components/Spinner';
import { Text } from '../../../components/Text';
import type { PhotoDraft } from '../../../models/photo';
import { usePhotoUri } from '../hooks/usePhotoUri';

const TILE_CLASS_NAME =
  'min-h-19 min-w-19 items-center justify-center gap-1.5 overflow-hidden rounded-tile bg-field p-2';
const BUTTON_CLASS_NAME = clsx(TILE_CLASS_NAME, 'active:opacity-60');

interface TileButtonProps {
  label: string;
  onPress: () => void;
}

export function ThumbnailTile({
  photo,
  label,
  onPress,
}: TileButtonProps & { photo: PhotoDraft }): ReactNode {
  const { data: uri, isError } = usePhotoUri(photo, 'thumbnail');
  return (
    <Pressable
      role='button'
      aria-label={label}
      onPress={onPress}
      className={BUTTON_CLASS_NAME}>
      {uri && <Image source={{ uri }} style={StyleSheet.absoluteFill} />}
      {isError && <Icon icon={ImageOff} color='muted' />}
    </Pressable>
  );
}

export function ActionTile({
  icon,
  label,
  onPress,
}: TileButtonProps & { icon: LucideIcon }): ReactNode {
  return (
    <Pressable role='button' onPress={onPress} className={BUTTON_CLASS_NAME}>
      <Icon icon={icon} size={22} />
      <Text variant='badge'>{label}</Text>
    </Pressable>
  );
}

export function ProgressTile({ label }: { label: string }): ReactNode {
  return (
    <View accessible aria-busy className={TILE_CLASS_NAME}>
      <Spinner />
      <Text variant='badge'>{label}</Text>
    </View>
  );
}
