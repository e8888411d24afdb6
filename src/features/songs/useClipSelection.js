import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

/**
 * Returns `openClipEditor({field, clip, teamId, playerId, ownerLabel})`, which opens the trimmer on
 * `clip`, or the picker when `clip` is null. The result arrives as `onClipSelected(field, clip)`.
 */
export function useClipSelection(onClipSelected) {
  const navigation = useNavigation();
  const route = useRoute();
  const clipSelection = route.params?.clipSelection;
  const handleClipSelected = useEffectEvent(onClipSelected);

  useEffect(() => {
    if (clipSelection) {
      navigation.setParams({ clipSelection: undefined });
      handleClipSelected(clipSelection.field, clipSelection.clip);
    }
  }, [clipSelection, navigation]);

  return function openClipEditor({ field, clip, teamId = null, playerId = null, ownerLabel }) {
    const clipRequest = { returnRouteName: route.name, field, teamId, playerId, ownerLabel };
    if (clip) {
      navigation.navigate('ClipTrimmer', { clipRequest, clip });
    } else {
      navigation.navigate('SongPicker', { clipRequest });
    }
  };
}

/** Closes the trimmer and the picker, and delivers `clip`, as a new clip, to the requesting screen. */
export function returnClipSelection(navigation, clipRequest, { id, ...clip }) {
  const clipSelection = { field: clipRequest.field, clip };
  navigation.popTo(clipRequest.returnRouteName, { clipSelection }, { merge: true });
}
