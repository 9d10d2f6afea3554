import {
  createNavigationContainerRef,
  StackActions,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { ReviewFilter } from '../api/reviews';
import { pickProductKey, type ProductKey } from '../lib/productKey';

export type TabParams = {
  Check: undefined;
  Watchlist: undefined;
  History: undefined;
  Settings: undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Analysis: { text: string };
  UnsupportedShare: undefined;
  /** `isSubstitute`: the store answered the user's link with this different product. */
  Report: ProductKey & { isSubstitute?: boolean };
  Reviews: ProductKey & { filter?: Partial<ReviewFilter> };
  Prices: ProductKey;
  AboutScore: undefined;
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

export const navigationRef = createNavigationContainerRef<StackParams>();

/** Closes every stacked screen and shows the tab. */
export function openTab(screen: keyof TabParams): void {
  navigationRef.dispatch(StackActions.popTo('Tabs', { screen }));
}

/** Opens a screen directly above the tabs, so that Back never returns to an unrelated product. */
export function openAboveTabs<Name extends keyof StackParams>(
  name: Name,
  params: StackParams[Name],
): void {
  navigationRef.dispatch(StackActions.popTo('Tabs'));
  navigationRef.dispatch(StackActions.push(name, params));
}

export function openReport(product: ProductKey): void {
  openAboveTabs('Report', pickProductKey(product));
}

export function openReviews(product: ProductKey, filter?: Partial<ReviewFilter>): void {
  navigationRef.navigate('Reviews', { ...pickProductKey(product), filter });
}
