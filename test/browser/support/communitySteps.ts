import type { Page } from '@playwright/test';

export async function openCommunityTab(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Community' }).click();
}

export async function choosePlace(page: Page, placeName: string): Promise<void> {
  await page.getByRole('button', { name: 'Choose a place' }).click();
  const picker = page.getByRole('dialog');
  await picker.getByRole('searchbox').fill(placeName);
  await picker.getByRole('button', { name: placeName }).first().click();
}

export async function addPhotos(page: Page, jpegs: Buffer[]): Promise<void> {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name: 'Add photos' }).click(),
  ]);
  await fileChooser.setFiles(
    jpegs.map((buffer, index) => ({ name: `${index}.jpg`, mimeType: 'image/jpeg', buffer })),
  );
  await page.getByRole('button', { name: `Remove photo ${jpegs.length}` }).waitFor();
}
