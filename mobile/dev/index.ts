import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { installPreviewStyles } from './browser/previewStyles';
import { DevApp } from './DevApp';

if (Platform.OS === 'web') installPreviewStyles();

registerRootComponent(DevApp);
