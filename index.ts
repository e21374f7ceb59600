import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { App } from '@/App';
import type { Services } from '@/lib/services';
import { setNativeTheme } from '@/services/appearance';
import { createCloudStore } from '@/services/cloud-store';
import { deleteOldExports, fileExporter } from '@/services/file-exporter';
import { flagStore } from '@/services/flag-store';
import { subscribeToForeground } from '@/services/foreground';
import { playHaptic } from '@/services/haptics';
import { getDeviceRegion } from '@/services/region';
import { openSqlDriver } from '@/services/sql-driver';

const services: Services = {
  openSqlDriver,
  cloudStore: createCloudStore(),
  flagStore,
  fileExporter,
  clock: { getTimestamp: Date.now },
  region: getDeviceRegion(),
  generateId: randomUUID,
  playHaptic,
  setNativeTheme,
  subscribeToForeground,
};

void preventAutoHideAsync();
void deleteOldExports();
registerRootComponent(() => createElement(App, { services }));
