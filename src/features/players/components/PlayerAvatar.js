import { Image, StyleSheet } from 'react-native';

import { Badge } from '../../../components/Badge';
import { useServices } from '../../../store/ServicesContext';
import { formatInitials } from '../playerName';

/** The photo covers the badge, so a missing photo file leaves the jersey number or the initials. */
export function PlayerAvatar({ player, size, showsInitials = false, isOnAccent }) {
  const { photos } = useServices();
  const text =
    showsInitials || player.jersey === null ? formatInitials(player) : `${player.jersey}`;
  return (
    <Badge text={text} icon={text ? undefined : 'account'} size={size} isOnAccent={isOnAccent}>
      {player.photoPath && (
        <Image
          source={{ uri: photos.getPhotoUri(player.photoPath) }}
          style={StyleSheet.absoluteFill}
        />
      )}
    </Badge>
  );
}
