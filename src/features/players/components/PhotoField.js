import { useRef, useState } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard, View } from 'react-native';

import { useDialog } from '../../../components/DialogProvider';
import { Icon } from '../../../components/Icon';
import { OptionSheet } from '../../../components/OptionSheet';
import { Touchable } from '../../../components/Touchable';
import { useServices } from '../../../store/ServicesContext';
import { RADIUS, createStylesHook } from '../../../theme/theme';
import { PlayerAvatar } from './PlayerAvatar';

const PERMISSION_DIALOGS_BY_SOURCE = {
  camera: {
    title: 'Camera access is off',
    message: 'Allow Fanfare to take photos in Settings. They stay on this phone.',
  },
  library: {
    title: 'Photo access is off',
    message: 'Allow Fanfare to use your photos in Settings. They stay on this phone.',
  },
};

const FAILURE_DIALOGS_BY_STATUS = {
  noCamera: {
    title: 'No camera found',
    message: 'This phone has no camera to use. Choose a photo from your library instead.',
  },
  failed: {
    title: 'That photo wasn’t added',
    message: 'Check that this phone has free space, then try again or choose another photo.',
  },
};

/** The avatar of `draft`, as a button that edits the form's `photoPath`. */
export function PhotoField({ control, draft, pickPhoto }) {
  const styles = useStyles();
  const showDialog = useDialog();
  const { systemLinks } = useServices();
  const { field } = useController({ control, name: 'photoPath' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isPickingRef = useRef(false);

  function handleAvatarPress() {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  async function handleSourcePress(source) {
    // The pickers hold one callback each, so a second call would leave the first unanswered.
    if (isPickingRef.current) {
      return;
    }
    isPickingRef.current = true;
    const { status, fileName } = await pickPhoto(source);
    isPickingRef.current = false;
    // iOS reports a cancel while the picker is still closing, when the sheet cannot close yet.
    if (status === 'cancelled') {
      return;
    }

    setIsSheetOpen(false);
    if (status === 'picked') {
      field.onChange(fileName);
    } else if (status === 'permissionDenied') {
      showDialog({
        ...PERMISSION_DIALOGS_BY_SOURCE[source],
        actions: [{ label: 'Open Settings', onPress: systemLinks.openAppSettings }],
        cancelLabel: 'Not now',
      });
    } else {
      showDialog({ ...FAILURE_DIALOGS_BY_STATUS[status], cancelLabel: 'OK' });
    }
  }

  function handleRemovePress() {
    setIsSheetOpen(false);
    field.onChange(null);
  }

  const sourceOptions = [
    { label: 'Take a photo', icon: 'camera', onPress: () => handleSourcePress('camera') },
    { label: 'Choose from library', icon: 'image', onPress: () => handleSourcePress('library') },
  ];
  const removeOption = {
    label: 'Remove photo',
    icon: 'trash-can-outline',
    isDestructive: true,
    onPress: handleRemovePress,
  };

  return (
    <View>
      <Touchable
        aria-label={field.value ? 'Change photo' : 'Add photo'}
        onPress={handleAvatarPress}
      >
        <PlayerAvatar player={draft} size={80} />
        <View style={styles.cameraBadge}>
          <Icon name="camera" size={18} color="onAccent" />
        </View>
      </Touchable>
      <OptionSheet
        isVisible={isSheetOpen}
        title="Player photo"
        options={field.value ? [...sourceOptions, removeOption] : sourceOptions}
        onClose={() => setIsSheetOpen(false)}
      />
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  cameraBadge: {
    position: 'absolute',
    right: -6,
    bottom: -4,
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.accent,
  },
}));
