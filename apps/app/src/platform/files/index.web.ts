export async function saveFile(name: string, content: Blob): Promise<void> {
  const link = Object.assign(document.createElement('a'), {
    href: URL.createObjectURL(content),
    download: name,
  });
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), 60_000);
}

export async function putFile(url: string, uri: string): Promise<Response> {
  return fetch(url, { method: 'PUT', body: await (await fetch(uri)).blob() });
}
