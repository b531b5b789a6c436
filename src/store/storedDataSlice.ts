import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Font, IconSet } from '../types/assets';
import type { SavedLocations } from '../types/location';
import type { MailAccountList } from '../types/mail';
import type { Entitlement, Settings } from '../types/settings';
import type { Template } from '../types/template';
import type { ThemePackage } from '../types/themePackage';
import type { WidgetInstance } from '../types/widgetInstance';

/** A read-only copy of the repositories that screens show. Each key is the name of its repository. */
export interface StoredData {
  readonly settings: Settings;
  readonly entitlement: Entitlement;
  readonly locations: SavedLocations;
  readonly mailAccounts: MailAccountList;
  readonly instances: readonly WidgetInstance[];
  readonly templates: readonly Template[];
  readonly fonts: readonly Font[];
  readonly iconSets: readonly IconSet[];
  readonly themePackages: readonly ThemePackage[];
}

export const storedDataSlice = createSlice({
  name: 'storedData',
  // `createAppStore` preloads every key.
  initialState: {} as StoredData,
  reducers: {
    replaceStoredData: (state, action: PayloadAction<Partial<StoredData>>) => ({ ...state, ...action.payload }),
  },
});
