import { phoneRecordingFiles } from "../recordingFiles";

const AUDIO = Uint8Array.of(1, 2, 3);

// jest-expo keeps one in-memory file system for the whole file.
afterEach(async () => {
  for (const fileName of await phoneRecordingFiles.listFileNames()) {
    await phoneRecordingFiles.deleteFile(fileName);
  }
});

test("lists nothing before the first write", async () => {
  expect(await phoneRecordingFiles.listFileNames()).toEqual([]);
});

test("reads a missing file as null", async () => {
  expect(await phoneRecordingFiles.readFile("missing.m4a")).toBeNull();
});

test("reads what was written", async () => {
  await phoneRecordingFiles.writeFile("first.m4a", AUDIO);

  expect(await phoneRecordingFiles.readFile("first.m4a")).toEqual(AUDIO);
});

test("deletes only the named file", async () => {
  await phoneRecordingFiles.writeFile("first.m4a", AUDIO);
  await phoneRecordingFiles.writeFile("second.m4a", AUDIO);

  await phoneRecordingFiles.deleteFile("first.m4a");

  expect(await phoneRecordingFiles.listFileNames()).toEqual(["second.m4a"]);
});
