/** Opens `path` of the preview in dev/dist, with requests answered from disk instead of a server. */
export async function openBuiltPreview(page, path) {
  await page.route('**/*', (route) => {
    const { pathname } = new URL(route.request().url());
    const isDocument = route.request().resourceType() === 'document';
    return route.fulfill({ path: `dev/dist${isDocument ? '/index.html' : pathname}` });
  });
  await page.goto(`http://localhost${path}`);
}
