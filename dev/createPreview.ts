import { isRightToLeft } from '../src/domain/languages/Language';
import { resolveLanguage } from '../src/domain/languages/resolveLanguage';
import { createFakeServices } from '../test/fakes/createFakeServices';
import { createMemoryDatabase } from '../test/fakes/createMemoryDatabase';
import { FakeCamera } from '../test/fakes/FakeCamera';
import { FakeGallery } from '../test/fakes/FakeGallery';
import type { Preview } from './scenarios/Scenario';
import { SCENARIOS } from './scenarios/scenarios';
import { browserClipboard } from './stand-ins/browserClipboard';
import { browserDateTimePicker } from './stand-ins/browserDateTimePicker';
import { browserPdfPrinter } from './stand-ins/browserPdfPrinter';
import { browserShareSheet } from './stand-ins/browserShareSheet';
import { browserTextFiles } from './stand-ins/browserTextFiles';
import { createSampleReceipt } from './stand-ins/createSampleReceipt';
import { showNotificationsAsBanners } from './stand-ins/showNotificationsAsBanners';

/**
 * Builds the preview's services. `?language=de` sets the device language, and `?scenario=a,b`
 * applies scenarios in order. With either one, the database starts empty and is not stored.
 */
export async function createPreview(parameters: URLSearchParams): Promise<Preview> {
  const fakes = createFakeServices(
    createMemoryDatabase(parameters.size === 0 ? localStorage : undefined),
  );
  const languageTags = [parameters.get('language') ?? navigator.language];
  fakes.localization.setDeviceLocale({
    languageTags,
    timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
  });
  fakes.layoutDirection.direction = isRightToLeft(resolveLanguage(languageTags)) ? 'rtl' : 'ltr';
  fakes.speechSynthesizer.voiceLanguages.push(...languageTags);
  fakes.clock.getTimestamp = () => Date.now();
  document.addEventListener('visibilitychange', () =>
    fakes.appLifecycle.emitState(document.hidden ? 'background' : 'foreground'),
  );

  const camera = new FakeCamera(createSampleReceipt().photo);
  const preview: Preview = {
    fakes,
    services: {
      ...fakes,
      clipboard: browserClipboard,
      dateTimePicker: browserDateTimePicker,
      gallery: new FakeGallery(camera.photo),
      loadCamera: () => camera,
      notificationScheduler: showNotificationsAsBanners(fakes.notificationScheduler),
      pdfPrinter: browserPdfPrinter,
      shareSheet: browserShareSheet,
      textFiles: browserTextFiles,
    },
  };
  for (const name of parameters.get('scenario')?.split(',') ?? []) {
    const applyScenario = SCENARIOS[name];
    if (applyScenario === undefined) {
      throw new Error(
        `Unknown scenario "${name}". Expected one of: ${Object.keys(SCENARIOS).join(', ')}`,
      );
    }
    await applyScenario(preview);
  }
  return preview;
}
