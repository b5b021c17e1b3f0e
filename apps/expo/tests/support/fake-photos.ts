// Stand-ins for the picker, the image manipulator and the file system, over one pretend disk.
export const disk = {
  documents: "file:///app-1/documents",
  files: new Set<string>(),

  clearCache() {
    for (const uri of disk.files) if (uri.includes("/cache/")) disk.files.delete(uri);
  },

  /** As an update does on iOS. */
  moveDocuments(to: string) {
    disk.files = new Set([...disk.files].map((uri) => uri.replace(disk.documents, to)));
    disk.documents = to;
  },

  keptPhotos: () => [...disk.files].filter((uri) => uri.startsWith(disk.documents)),
};

class Entry {
  readonly uri: string;

  constructor(...parts: (string | Entry)[]) {
    this.uri = parts.map((part) => (typeof part === "string" ? part : part.uri)).join("/");
  }

  get name() {
    return this.uri.split("/").at(-1);
  }

  get exists() {
    return [...disk.files].some((uri) => uri.startsWith(this.uri));
  }

  create() {}

  list() {
    return [...disk.files].filter((uri) => uri.startsWith(this.uri)).map((uri) => new Entry(uri));
  }

  async move(to: Entry) {
    if (!this.exists) throw new Error(`No such file: ${this.uri}`);
    disk.files.delete(this.uri);
    disk.files.add(to.uri);
  }

  delete() {
    for (const { uri } of this.list()) disk.files.delete(uri);
  }
}

export const fileSystem = {
  File: Entry,
  Directory: Entry,
  Paths: {
    cache: "file:///cache",
    get document() {
      return disk.documents;
    },
  },
};

export const picked = {
  canceled: false as const,
  assets: [{ uri: "file:///cache/IMG_0001.HEIC", width: 4032, height: 3024 }],
};

export const picker = {
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
  launchCameraAsync: jest.fn(async () => picked),
  launchImageLibraryAsync: jest.fn(async () => picked),
  getPendingResultAsync: jest.fn(async (): Promise<typeof picked | null> => null),
};

let rendered = 0;

function manipulate() {
  let size = { width: 4032, height: 3024 };
  const context = {
    release() {},
    crop({ width, height }: typeof size) {
      size = { width, height };
      return context;
    },
    resize({ width }: { width: number }) {
      size = { width, height: Math.round((size.height * width) / size.width) };
      return context;
    },
    renderAsync: async () => ({
      ...size,
      release() {},
      async saveAsync() {
        const uri = `file:///cache/ImageManipulator/${++rendered}-${size.width}x${size.height}.jpg`;
        disk.files.add(uri);
        return { uri, ...size };
      },
    }),
  };
  return context;
}

export const manipulator = { ImageManipulator: { manipulate } };
