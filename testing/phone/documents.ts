import { phone } from './state';

export const CACHE = 'file:///cache';

export const fileSystem = {
  Paths: { cache: CACHE },
  File: class {
    uri: string;
    constructor(...parts: string[]) {
      this.uri = parts.join('/');
    }
    get exists() {
      return phone.files.has(this.uri);
    }
    create({ overwrite = false } = {}) {
      if (this.exists && !overwrite) throw new Error('The file already exists');
      this.write('');
    }
    write(content: string) {
      if (phone.diskFull) throw new Error('No space left on device');
      phone.files.set(this.uri, content);
    }
    delete() {
      if (!phone.files.delete(this.uri)) throw new Error('The file does not exist');
    }
    rename(name: string) {
      const renamed = this.uri.replace(/[^/]*$/, name);
      if (phone.files.has(renamed)) throw new Error('The file already exists');
      phone.files.set(renamed, phone.files.get(this.uri)!);
      this.delete();
      this.uri = renamed;
    }
  },
  Directory: class {
    private readonly uri: string;
    constructor(...parts: string[]) {
      this.uri = `${parts.join('/')}/`;
    }
    private get files() {
      return [...phone.files.keys()].filter((uri) => uri.startsWith(this.uri));
    }
    get exists() {
      return this.files.length > 0;
    }
    delete() {
      this.files.forEach((uri) => phone.files.delete(uri));
    }
  },
};

/** A PDF here is a file that holds its HTML. */
export const print = {
  async printToFileAsync({ html }: { html: string }) {
    if (phone.diskFull) throw new Error('Error occurred while saving the PDF');
    const uri = `${CACHE}/Print/${phone.files.size}.pdf`;
    phone.files.set(uri, html);
    return { uri, numberOfPages: 1 };
  },
  async printAsync({ html }: { html: string }) {
    if (phone.cancelsPrinting) {
      throw Object.assign(new Error('Printing did not complete'), { code: 'ERR_PRINT_INCOMPLETE' });
    }
    phone.printed.push(html);
  },
};

export const sharing = {
  async shareAsync(uri: string, { mimeType }: { mimeType?: string } = {}) {
    const content = phone.files.get(uri);
    if (content === undefined) throw new Error(`No file to share at ${uri}`);
    phone.shared.push({ uri, mimeType, content: String(content) });
  },
};
