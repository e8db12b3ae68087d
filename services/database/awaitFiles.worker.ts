// Browser only: reports when expo-sqlite's files are free. Only a worker can try their locks.
const ATTEMPTS = 200;
const PAUSE_MS = 50;

interface LockableFile {
  createSyncAccessHandle(): Promise<{ close(): void }>;
}

async function touchEveryFile(): Promise<void> {
  const root = await navigator.storage.getDirectory();
  const folder = await root.getDirectoryHandle("expo-sqlite", { create: true });
  for await (const file of folder.values()) {
    (await (file as unknown as LockableFile).createSyncAccessHandle()).close();
  }
}

async function awaitFiles(): Promise<void> {
  for (let attempt = 0; attempt < ATTEMPTS; attempt++) {
    try {
      return await touchEveryFile();
    } catch {
      await new Promise((resume) => setTimeout(resume, PAUSE_MS));
    }
  }
}

void awaitFiles().then(() => postMessage("done"));

export {};
