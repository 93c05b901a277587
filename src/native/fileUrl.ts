const FILE_SCHEME = 'file://';

export function toFileUrl(path: string): string {
  return FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');
}

/** Android writes `file:/path` where iOS writes `file:///path`. */
export function toFilePath(url: string): string {
  return decodeURIComponent(url.replace(/^file:(\/\/)?/, ''));
}

export function getParentPath(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}
