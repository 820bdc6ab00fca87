/** An upright JPEG, downscaled for upload. It exists only in memory. */
export interface Photo {
  base64: string;
  width: number;
  height: number;
}

export function getPhotoUri({ base64 }: Photo): string {
  return `data:image/jpeg;base64,${base64}`;
}
