import { ExportScreen } from './ExportScreen.jsx';
import { ImportScreen } from './ImportScreen.jsx';

export const transferScreens = { Import: ImportScreen, Export: ExportScreen };
