import { useDispatch } from 'react-redux';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { useServices } from '../../../store/ServicesContext';
import { requestMusicPermission } from '../libraryCommands';

const PURPOSE = 'Walk-up songs come from the music on this phone. Nothing is uploaded.';

const EXPLAINERS = {
  notAsked: { icon: 'music', title: 'Pick from your own music', message: PURPOSE },
  denied: {
    icon: 'music-note-off',
    title: 'Let Fanfare see your music',
    message: `${PURPOSE} Allow music access in Settings, then come back.`,
  },
  restricted: {
    icon: 'shield-lock',
    title: 'Music access is restricted',
    message:
      'Screen Time or a work profile blocks apps from using this phone’s music. Ask whoever manages the phone to allow Media & Apple Music. Announcements still play.',
  },
};

export function PermissionExplainer({ permission }) {
  const dispatch = useDispatch();
  const { systemLinks } = useServices();
  return (
    <EmptyState {...EXPLAINERS[permission]}>
      {permission === 'notAsked' ? (
        <Button label="Continue" onPress={() => dispatch(requestMusicPermission())} />
      ) : (
        <Button label="Open Settings" onPress={() => systemLinks.openAppSettings()} />
      )}
    </EmptyState>
  );
}
