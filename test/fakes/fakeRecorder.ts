/** Every recording is `audio`. Set `isPermitted` to false to deny the microphone. */
export function createFakeRecorder() {
  const recorder = {
    isPermitted: true,
    audio: Uint8Array.of(1, 2, 3),
    microphone: {
      startRecording: jest.fn(async () => {}),
      stopRecording: jest.fn(async (): Promise<Uint8Array> => recorder.audio),
    },
    requestPermission: async (): Promise<boolean> => recorder.isPermitted,
    useMicrophone: () => recorder.microphone,
    playAudio: jest.fn(async (_audio: Uint8Array, _signal: AbortSignal) => {}),
  };
  return recorder;
}
