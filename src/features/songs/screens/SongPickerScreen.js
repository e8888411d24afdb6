import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { Screen } from '../../../components/Screen';
import { BackButton, ScreenHeader } from '../../../components/ScreenHeader';
import { LibraryLoader } from '../components/LibraryLoader';
import { PermissionExplainer } from '../components/PermissionExplainer';
import { refreshMusicPermission } from '../libraryCommands';
import { selectMusicPermission } from '../songsSlice';

export function SongPickerScreen({ route }) {
  const { clipRequest } = route.params;
  const dispatch = useDispatch();
  const permission = useSelector(selectMusicPermission);
  const isGranted = permission === 'granted';

  useEffect(() => {
    dispatch(refreshMusicPermission());
  }, [dispatch]);

  return (
    <Screen hasBottomInset={!isGranted}>
      <ScreenHeader
        label={clipRequest.ownerLabel}
        title="Choose a song"
        left={<BackButton label="Close" icon="close" />}
      />
      {isGranted && <LibraryLoader clipRequest={clipRequest} />}
      {!isGranted && permission !== null && <PermissionExplainer permission={permission} />}
    </Screen>
  );
}
