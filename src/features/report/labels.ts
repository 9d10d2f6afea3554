import type { Flag, PriceSummary, Topic, Verdict } from '../../api/types';
import type { BadgeProps } from '../../components/Badge';
import type { IconName } from '../../components/Icon';
import type { Tone } from '../../theme/colors';

export const VERDICT_STYLES: Record<Verdict, { tone: Tone; icon: IconName }> = {
  Recommended: { tone: 'primary', icon: 'check-decagram' },
  Solid: { tone: 'info', icon: 'check-circle' },
  Caution: { tone: 'warning', icon: 'alert' },
  Avoid: { tone: 'danger', icon: 'close-octagon' },
};

export const FLAGS: Flag[] = ['pattern', 'aiText', 'burst'];

export const FLAG_BADGES: Record<Flag, BadgeProps & { shortLabel: string }> = {
  pattern: {
    label: 'Suspicious pattern',
    shortLabel: 'pattern',
    icon: 'content-copy',
    tone: 'info',
  },
  aiText: { label: 'AI-like text', shortLabel: 'AI-like', icon: 'robot-outline', tone: 'warning' },
  burst: { label: 'Review burst', shortLabel: 'burst', icon: 'flash', tone: 'danger' },
};

export const DEAL_BADGES: Record<PriceSummary['dealLabel'], BadgeProps> = {
  GreatDeal: { label: 'Great deal', icon: 'tag-check-outline', tone: 'primary' },
  FairPrice: { label: 'Fair price', icon: 'tag-outline', tone: 'info' },
  AboveAverage: { label: 'Above average', icon: 'trending-up', tone: 'warning' },
  NotEnoughData: { label: 'Not enough data', icon: 'timer-sand', tone: 'neutral' },
};

export const TOPIC_ICONS: Record<Topic, IconName> = {
  safety: 'fire-alert',
  counterfeit: 'shield-alert-outline',
  stoppedWorking: 'power-plug-off-outline',
  arrivedDamaged: 'package-variant-remove',
  missingParts: 'puzzle-remove-outline',
  usedItem: 'package-variant',
  notAsDescribed: 'not-equal-variant',
  poorDurability: 'image-broken-variant',
  battery: 'battery-alert-variant-outline',
  supportWarranty: 'headset-off',
  reviewIncentive: 'gift-outline',
};

export const STAR_WORDS = ['one', 'two', 'three', 'four', 'five'];
