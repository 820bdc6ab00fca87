import { render, screen } from '@testing-library/react-native';
import { AdsConsent, MobileAds } from 'react-native-google-mobile-ads';

import { phoneAds } from './phoneAds';

jest.mock('react-native-google-mobile-ads', () => {
  const sdk = { initialize: jest.fn() };
  return {
    AdsConsent: { gatherConsent: jest.fn(), getConsentInfo: jest.fn() },
    AdsConsentPrivacyOptionsRequirementStatus: { REQUIRED: 'REQUIRED' },
    BannerAd: 'BannerAd',
    BannerAdSize: {},
    MobileAds: () => sdk,
    TestIds: { ADAPTIVE_BANNER: 'test-unit' },
  };
});

beforeEach(() => jest.clearAllMocks());

test.each([
  ['starts the SDK after consent', true, 1],
  ['does not start the SDK without consent', false, 0],
])('%s', async (_name, canRequestAds, expectedCallCount) => {
  AdsConsent.gatherConsent.mockResolvedValue({ canRequestAds });

  await phoneAds.requestConsent();

  expect(MobileAds().initialize).toHaveBeenCalledTimes(expectedCallCount);
});

test('uses the stored consent when the update fails', async () => {
  AdsConsent.gatherConsent.mockRejectedValue(new Error('No connection'));
  AdsConsent.getConsentInfo.mockResolvedValue({
    canRequestAds: true,
    privacyOptionsRequirementStatus: 'REQUIRED',
  });

  expect(await phoneAds.requestConsent()).toEqual({ canRequestAds: true, hasPrivacyOptions: true });
});

test('defaults to the test ad unit', () => {
  render(<phoneAds.Banner />);

  expect(screen.root).toHaveProp('unitId', 'test-unit');
});
