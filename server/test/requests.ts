export function postImage(serverUrl: string, image: Buffer): Promise<Response> {
  return fetch(`${serverUrl}/ocr`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ image: image.toString('base64') }),
  });
}

export function postAudio(serverUrl: string, audio: Buffer): Promise<Response> {
  return fetch(`${serverUrl}/transcribe?language=en`, {
    method: 'POST',
    headers: { 'Content-Type': 'audio/mp4' },
    body: new Uint8Array(audio),
  });
}
