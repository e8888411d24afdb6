import { SongCollectionScreen } from './screens/SongCollectionScreen';
import { SongPickerScreen } from './screens/SongPickerScreen';

export const songRoutes = [
  { name: 'SongPicker', component: SongPickerScreen },
  { name: 'SongCollection', component: SongCollectionScreen },
];
