import { registerRootComponent } from 'expo';

import { createPreviewApp } from './preview/createPreviewApp';

registerRootComponent(createPreviewApp());
