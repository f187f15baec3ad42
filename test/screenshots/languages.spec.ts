import type { Page } from '@playwright/test';
import { recordDemoTrip } from '@wayfinch/dev-api/src/demoData/recordDemoTrip.ts';
import { openSearchResult } from '../browser/support/exploreSteps.ts';
import { test } from '../browser/support/fixtures.ts';
import { openApp } from '../browser/support/openApp.ts';
import { SCATTERED_LISBON_SLUGS } from '../browser/support/planSteps.ts';
import { pressButton } from '../browser/support/pressButton.ts';
import { createUser } from '../support/createUser.ts';
import { createCatalogStops, postPlan } from '../support/planRequests.ts';
import { saveWithText } from './saveWithText.ts';

const LABELS = {
  es: {
    back: 'Atrás',
    close: 'Cerrar',
    nearby: 'Cerca, en Lisboa',
    listen: 'Escuchar',
    destinationGuide: 'Guía de Lisboa',
    planTrip: 'Planear un viaje',
    assistant: 'Asistente',
    prompt: '2 días en Lisboa, museos',
    saveAll: 'Guardar todo',
    plans: 'Planes',
    optimize: 'Optimizar ruta',
    accept: 'Aceptar',
    startTrip: 'Iniciar viaje',
    nextStop: 'Próxima parada',
    community: 'Comunidad',
    hostBadge: 'Anfitrión local',
    passport: 'Pasaporte',
    badges: 'Insignias',
    settings: 'Ajustes',
    units: 'Unidades',
    exportData: 'Exportar mis datos',
  },
  pt: {
    back: 'Voltar',
    close: 'Fechar',
    nearby: 'Por perto em Lisboa',
    listen: 'Ouvir',
    destinationGuide: 'Guia: Lisboa',
    planTrip: 'Planejar viagem',
    assistant: 'Assistente',
    prompt: '2 dias em Lisboa, museus',
    saveAll: 'Salvar tudo',
    plans: 'Planos',
    optimize: 'Otimizar rota',
    accept: 'Aceitar',
    startTrip: 'Começar',
    nextStop: 'Próxima parada',
    community: 'Comunidade',
    hostBadge: 'Anfitrião local',
    passport: 'Passaporte',
    badges: 'Medalhas',
    settings: 'Ajustes',
    units: 'Unidades',
    exportData: 'Exportar meus dados',
  },
};

function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name }).click();
}

for (const language of ['es', 'pt'] as const) {
  const labels = LABELS[language];

  test(`exploring in ${language}`, async ({ page, server }) => {
    await openApp(page, server, { user: await createUser(server, { language }) });
    await saveWithText(page, labels.nearby, `${language}-explore`);

    await pressButton(page, labels.assistant);
    await saveWithText(page, labels.prompt, `${language}-assistant`);
    await page.getByText(labels.prompt).click();
    await saveWithText(page, labels.saveAll, `${language}-itinerary`);
    await pressButton(page, labels.close);

    await openSearchResult(page, 'São Jorge Castle');
    await saveWithText(page, labels.listen, `${language}-place`);
    await page.getByText(labels.destinationGuide).last().click();
    await saveWithText(page, labels.planTrip, `${language}-destination`);
  });

  test(`tabs in ${language}`, async ({ page, server }) => {
    const user = await createUser(server, { language });
    const stops = createCatalogStops('lisbon', SCATTERED_LISBON_SLUGS);
    const plan = await postPlan(user, { title: 'Lisboa 2027', stops });
    const demoTrip = { destinationId: 'rome', stampCount: 7, ageDays: 3 };
    await recordDemoTrip(server.dependencies, user.id, demoTrip);
    await openApp(page, server, { user });

    await openTab(page, labels.community);
    await saveWithText(page, labels.hostBadge, `${language}-community`);

    await openTab(page, labels.passport);
    await saveWithText(page, labels.badges, `${language}-passport`);
    await pressButton(page, labels.settings);
    await saveWithText(page, labels.units, `${language}-settings`);
    await saveWithText(page, labels.exportData, `${language}-settings-privacy`);
    await pressButton(page, labels.back);

    await openTab(page, labels.plans);
    await page.getByText(plan.title).click();
    await saveWithText(page, labels.startTrip, `${language}-plan`);
    await pressButton(page, labels.optimize);
    await saveWithText(page, labels.accept, `${language}-route`);
    await pressButton(page, labels.accept);
    await pressButton(page, labels.startTrip);
    await saveWithText(page, labels.nextStop, `${language}-trip`);
  });
}
