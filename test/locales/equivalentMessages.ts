import type { Language } from '@wayfinch/common';

export const TRIP_REQUESTS: Record<Language, string>[] = [
  {
    en: '3 days in Rome with kids',
    es: '3 días en Roma con niños',
    pt: '3 dias em Roma com crianças',
  },
  {
    en: 'weekend in Porto, no museums',
    es: 'finde en Oporto sin museos',
    pt: 'fim de semana no Porto, sem museus',
  },
  {
    en: 'a week in New York on a budget',
    es: 'una semana en nueva york con poco dinero',
    pt: 'uma semana em nova york gastando pouco',
  },
  {
    en: 'Paris, August 12 to 15, with my wife',
    es: 'París del 12 al 15 de agosto con mi esposa',
    pt: 'Paris do dia 12 ao dia 15 de agosto com minha esposa',
  },
  { en: 'Madrid tomorrow morning', es: 'Madrid mañana por la mañana', pt: 'Madri amanhã de manhã' },
  { en: 'a morning in Sintra', es: 'una mañana en Sintra', pt: 'uma manhã em Sintra' },
  { en: 'Berlin on May 12', es: 'Berlín pasado mañana', pt: 'Berlim depois de amanhã' },
  { en: 'Prague on June 3', es: 'Praga el 3/6', pt: 'Praga em 3/6' },
  {
    en: 'a weekend in Vienna in June',
    es: 'un finde en Viena en junio',
    pt: 'um fds em Viena em junho',
  },
  {
    en: 'Landing in Rome Thursday at 3pm, leaving Sunday 11am',
    es: 'Llego a Roma el jueves a las 3 de la tarde y me voy el domingo a las 11',
    pt: 'Chego em Roma na quinta às 15h e volto domingo às 11h',
  },
  {
    en: '2 days in Lisbon and 3 in Porto',
    es: '2 días en Lisboa y 3 en Oporto',
    pt: '2 dias em Lisboa e 3 no Porto',
  },
];

export const FOLLOW_UPS: Record<Language, string>[] = [
  { en: 'remove the castle', es: 'quita el castillo', pt: 'tira o castelo' },
  {
    en: 'add Fado Museum to day 2',
    es: 'añade el Museu do Fado al día 2',
    pt: 'inclua o Museu do Fado no dia 2',
  },
  {
    en: 'move the tower to day 1',
    es: 'mueve la torre al día 1',
    pt: 'passe a torre para o dia 1',
  },
  {
    en: 'swap lunch for something cheaper',
    es: 'cambia el almuerzo por algo más barato',
    pt: 'troque o almoço por algo mais barato',
  },
  { en: 'one more day', es: 'un día más', pt: 'mais um dia' },
  { en: 'no churches', es: 'no me gustan las iglesias', pt: 'não quero igrejas' },
  { en: 'it will rain on Sunday', es: 'el domingo va a llover', pt: 'vai chover no domingo' },
  {
    en: 'can we start later?',
    es: '¿podemos empezar más tarde?',
    pt: 'dá pra começar mais tarde?',
  },
];
