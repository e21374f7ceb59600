import AsyncStorage from '@react-native-async-storage/async-storage';
import type { FlagStore } from '@/lib/services';

export const flagStore: FlagStore = AsyncStorage;
