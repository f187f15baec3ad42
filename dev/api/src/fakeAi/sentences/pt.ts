import { CITY_FORMATS } from '@wayfinch/common';
import type { Sentences } from './en.ts';

const listFormat = new Intl.ListFormat('pt');
const PRICE_LEVEL_WORDS = ['é grátis', 'custa pouco', 'tem preços médios', 'tem preços altos'];

function formatCities(names: string[]): string {
  return CITY_FORMATS.city(names, 'pt');
}

export const pt: Sentences = {
  whichDestination: 'Sobre qual destino você quer saber?',
  destinationExamples: ['Lisboa', 'Roma', 'Quioto'],
  whichStop: 'De qual parada você está falando?',
  whichChange: 'Não entendi o que mudar. Diga uma parada ou um dia, ou tente uma destas opções.',
  changeExamples: ['Deixe o dia 1 mais leve', 'Mais comida', 'Adicione um dia'],
  tripTo: (answer) => `Uma viagem para ${answer}`,
  tripLength: (answer) => `${answer} dias`,
  greeting: 'Oi! Diga para onde você vai, por quanto tempo e do que gosta, e eu planejo os dias.',
  thanks: 'De nada! Se quiser mudar algo, é só dizer.',
  noGeneralAnswer:
    'Não sei responder: só conheço o que está nos meus guias. Diga uma cidade e eu planejo seus dias, ou conto o que ver, quando ir, o que comer e como circular.',
  noGuide: (names) =>
    `Ainda não tenho um guia sobre ${formatCities(names)}, então não sei responder.`,
  limitedCoverage: (names) => `Só posso falar sobre ${formatCities(names)}.`,
  noPlacesNearby: 'Ainda não conheço lugares perto de você.',
  notInGuide: (names) =>
    `Não sei responder com o que conheço sobre ${formatCities(names)}. Posso contar o que ver, quando ir, onde ficar, o que comer e como circular, ou falar de dinheiro e segurança.`,
  catalogText: (text) => `Meu guia diz, em inglês:\n${text}`,
  noMatchingPlaces: (name) => `Não conheço nenhum lugar assim ${CITY_FORMATS.inCity(name)}.`,
  places: (name, placeNames) =>
    `Minhas sugestões ${CITY_FORMATS.inCity(name)}: ${listFormat.format(placeNames)}.`,
  day: (dayNumber, placeNames) => `O dia ${dayNumber} tem ${listFormat.format(placeNames)}.`,
  stopDay: (name, dayNumber) => `${name} está no dia ${dayNumber}.`,
  openMeal: (dayNumber) => `O dia ${dayNumber} não tem lugar para essa refeição: você escolhe.`,
  bookings: (names) => `É melhor reservar ${listFormat.format(names)}.`,
  noBookings: 'Que eu saiba, nenhuma destas paradas exige reserva.',
  hours: (name, hours) => `${name} costuma abrir nestes horários: ${hours}.`,
  alwaysOpen: '24 horas',
  unknownFact: (name) => `Não tenho essa informação sobre ${name}.`,
  price: (name, priceLevel) => `${name} ${PRICE_LEVEL_WORDS[priceLevel]}.`,
  duration: (name, minutes) => `Separe cerca de ${minutes} minutos para ${name}.`,
  reservation: (name, isRecommended) =>
    isRecommended ? `Para ${name}, é melhor reservar.` : `${name} não costuma exigir reserva.`,
  children: (name, isSuitable) =>
    isSuitable ? `${name} é uma boa com crianças.` : `${name} não é a melhor opção com crianças.`,
  openingHoursWords: {
    Mo: 'segunda',
    Tu: 'terça',
    We: 'quarta',
    Th: 'quinta',
    Fr: 'sexta',
    Sa: 'sábado',
    Su: 'domingo',
    PH: 'feriados',
    off: 'fechado',
    '-': ' a ',
    ',': ', ',
  },
};
