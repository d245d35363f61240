export const ONBOARDING_PAGES = {
  welcome: {
    icon: 'wifi',
    points: [
      { name: 'nameOnce', icon: 'tag-outline' },
      { name: 'spotChanges', icon: 'compare-horizontal' },
      { name: 'private', icon: 'cellphone-lock' },
    ],
  },
  limits: {
    icon: 'scale-balance',
    points: [
      { name: 'ownNetworks', icon: 'home-outline' },
      { name: 'hiddenDevices', icon: 'sleep' },
      { name: 'estimates', icon: 'help-circle-outline' },
    ],
  },
  trial: {
    icon: 'gift-outline',
    points: [
      { name: 'noCharge', icon: 'credit-card-off-outline' },
      { name: 'plans', icon: 'lock-clock' },
      { name: 'dataStays', icon: 'database-check-outline' },
    ],
  },
  location: {
    icon: 'map-marker-outline',
    points: [
      { name: 'noPosition', icon: 'eye-off-outline' },
      { name: 'locationOptional', icon: 'hand-back-right-outline' },
    ],
  },
  notifications: {
    icon: 'bell-outline',
    points: [
      { name: 'oneAlert', icon: 'bell-check-outline' },
      { name: 'alertsOptional', icon: 'hand-back-right-outline' },
    ],
  },
  localNetwork: {
    icon: 'lan',
    points: [
      { name: 'readOnly', icon: 'eye-outline' },
      { name: 'localNetworkRequired', icon: 'radar' },
    ],
  },
} as const;

export type OnboardingPageName = keyof typeof ONBOARDING_PAGES;

export function listOnboardingPages(hasLocalNetworkPrompt: boolean): OnboardingPageName[] {
  const names = Object.keys(ONBOARDING_PAGES) as OnboardingPageName[];
  return names.filter((name) => name !== 'localNetwork' || hasLocalNetworkPrompt);
}
