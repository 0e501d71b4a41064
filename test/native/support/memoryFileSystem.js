/** The part of expo-file-system that the app uses, in memory. A directory's value is null. */
export const contentsByUri = new Map();

export const Paths = { document: 'file:///documents', cache: 'file:///cache' };

const getParentUri = (uri) => uri.slice(0, uri.lastIndexOf('/'));

class Entry {
  constructor(...segments) {
    this.uri = segments.map((segment) => segment.uri ?? segment).join('/');
  }

  get exists() {
    return contentsByUri.has(this.uri) || Object.values(Paths).includes(this.uri);
  }

  assertExists() {
    if (!this.exists) throw new Error(`ENOENT: ${this.uri}`);
  }

  create({ intermediates = false, overwrite = false } = {}) {
    if (this.exists && !overwrite) throw new Error(`EEXIST: ${this.uri}`);
    const parent = new Entry(getParentUri(this.uri));
    if (intermediates && !parent.exists) parent.create({ intermediates });
    parent.assertExists();
    contentsByUri.set(this.uri, null);
  }

  delete() {
    this.assertExists();
    for (const uri of contentsByUri.keys()) {
      if (`${uri}/`.startsWith(`${this.uri}/`)) contentsByUri.delete(uri);
    }
  }
}

export class Directory extends Entry {
  list() {
    return [...contentsByUri.keys()]
      .filter((uri) => getParentUri(uri) === this.uri)
      .map((uri) => new Directory(uri));
  }
}

export class File extends Entry {
  write(content) {
    contentsByUri.set(this.uri, content);
  }

  async bytes() {
    this.assertExists();
    return contentsByUri.get(this.uri);
  }

  text() {
    return this.bytes();
  }
}
