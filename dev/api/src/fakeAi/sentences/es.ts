import { CITY_FORMATS } from '@wayfinch/common';
import type { Sentences } from './en.ts';

const listFormat = new Intl.ListFormat('es');
const PRICE_LEVEL_WORDS = [
  'es gratis',
  'cuesta poco',
  'tiene precios medios',
  'tiene precios altos',
];

function formatCities(names: string | string[]): string {
  return CITY_FORMATS.city(names, 'es');
}

export const es: Sentences = {
  whichDestination: '¿Sobre qué destino preguntas?',
  destinationExamples: ['Lisboa', 'Roma', 'Kioto'],
  whichStop: '¿A qué parada te refieres?',
  whichChange: 'No entendí qué cambiar. Dime una parada o un día, o prueba una de estas opciones.',
  changeExamples: ['Aligera el día 1', 'Más comida', 'Añade un día'],
  tripTo: (answer) => `Un viaje a ${answer}`,
  tripLength: (answer) => `${answer} días`,
  greeting: '¡Hola! Dime adónde vas, por cuánto tiempo y qué te gusta, y yo planeo los días.',
  thanks: 'Con gusto. Dime si quieres cambiar algo.',
  noGeneralAnswer:
    'No puedo responder eso: solo sé lo que hay en mis guías. Dime una ciudad y planeo tus días, o te cuento qué ver, cuándo ir, qué comer y cómo moverte.',
  noGuide: (names) =>
    `Aún no tengo una guía de ${formatCities(names)}, así que no puedo responder.`,
  limitedCoverage: (names) => `Solo puedo hablar de ${formatCities(names)}.`,
  noPlacesNearby: 'Aún no conozco lugares cerca de ti.',
  notInGuide: (names) =>
    `No puedo responder eso con lo que sé de ${formatCities(names)}. Puedo contarte qué ver, cuándo ir, dónde alojarte, qué comer y cómo moverte, o hablarte de dinero y seguridad.`,
  catalogText: (text) => `Mi guía lo dice en inglés:\n${text}`,
  noMatchingPlaces: (name) => `No conozco ningún lugar así en ${formatCities(name)}.`,
  places: (name, placeNames) =>
    `En ${formatCities(name)}, yo empezaría por ${listFormat.format(placeNames)}.`,
  day: (dayNumber, placeNames) => `El día ${dayNumber} incluye ${listFormat.format(placeNames)}.`,
  stopDay: (name, dayNumber) => `${name} está en el día ${dayNumber}.`,
  openMeal: (dayNumber) => `El día ${dayNumber} no tiene lugar para esa comida: lo eliges tú.`,
  bookings: (names) => `Conviene reservar ${listFormat.format(names)}.`,
  noBookings: 'Que yo sepa, ninguna de estas paradas necesita reserva.',
  hours: (name, hours) => `Horario habitual de ${name}: ${hours}.`,
  alwaysOpen: 'a toda hora',
  unknownFact: (name) => `No tengo ese dato de ${name}.`,
  price: (name, priceLevel) => `${name} ${PRICE_LEVEL_WORDS[priceLevel]}.`,
  duration: (name, minutes) => `Calcula unos ${minutes} minutos para ${name}.`,
  reservation: (name, isRecommended) =>
    isRecommended
      ? `Para ${name} conviene reservar.`
      : `Para ${name} no suele hacer falta reservar.`,
  children: (name, isSuitable) =>
    isSuitable ? `${name} es ideal con niños.` : `${name} no es la mejor opción con niños.`,
  openingHoursWords: {
    Mo: 'lunes',
    Tu: 'martes',
    We: 'miércoles',
    Th: 'jueves',
    Fr: 'viernes',
    Sa: 'sábado',
    Su: 'domingo',
    PH: 'festivos',
    off: 'cerrado',
    '-': ' a ',
    ',': ', ',
  },
};
