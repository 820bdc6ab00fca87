/** Import this before an adapter that calls `downscalePhoto`. It replaces the two Expo libraries. */
export const mockImages = { sourceSize: {}, deletedUris: [], resize: jest.fn() };

beforeEach(() => {
  mockImages.sourceSize = { width: 800, height: 600 };
  mockImages.deletedUris = [];
  mockImages.resize.mockClear();
});

jest.mock('expo-file-system', () => ({
  Paths: { cache: { uri: 'file:///cache/' } },
  File: function File(uri) {
    this.delete = () => mockImages.deletedUris.push(uri);
  },
}));

jest.mock('expo-image-manipulator', () => {
  const renderAsync = async () => ({
    ...mockImages.sourceSize,
    saveAsync: async () => ({
      ...mockImages.sourceSize,
      uri: 'file:///cache/small.jpg',
      base64: 'AAEC',
    }),
    release: jest.fn(),
  });
  return {
    SaveFormat: { JPEG: 'jpeg' },
    ImageManipulator: {
      manipulate: () => ({ renderAsync, resize: mockImages.resize, release: jest.fn() }),
    },
  };
});
