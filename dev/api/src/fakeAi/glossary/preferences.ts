import type { GlossaryRow } from './glossaryRow.ts';

const LOANWORDS = '(tapas|sushi|ramen|pizza|tacos|fado|flamenco|jazz|opera|surf|bar|gaudi)';

/** A singular can describe one stop ("remove the castle"), whereas a plural is an interest. */
const INTEREST_ROWS: GlossaryRow[] = [
  ['$1', LOANWORDS, LOANWORDS],
  ['museum$1', 'museo(s?)', 'museu(s?)'],
  ['castle$1', 'castillo(s?)', 'castelo(s?)'],
  ['palace$1', 'palacio(s?)', 'palacio(s?)'],
  ['monument$1', 'monumento(s?)', 'monumento(s?)'],
  ['temple$1', 'templo(s?)', 'templo(s?)'],
  ['park$1', 'parque(s?)', 'parque(s?)'],
  ['market$1', 'mercado(s?)', 'mercado(s?)'],
  ['restaurant$1', 'restaurante(s?)', 'restaurante(s?)'],
  ['aquarium$1', 'acuario(s?)', 'aquario(s?)'],
  ['garden$1', 'jardine?(s?)', 'jardi[mn](s?)'],
  ['cathedral$1', 'catedrale?(s?)', 'catedra[li](s?)'],
  ['viewpoint$1', 'miradore?(s?)', '(?:mirante|miradouro)(s?)'],
  ['church', 'iglesia', 'igreja'],
  ['churches', 'iglesias', 'igrejas'],
  ['monastery', 'monasterio', 'mosteiro'],
  ['convent', 'convento', 'convento'],
  ['tower', 'torre', 'torre'],
  ['bridge', 'puente', 'ponte'],
  ['square', 'plaza', 'praca'],
  ['beach', 'playa', 'praia'],
  ['beaches', 'playas, mar', 'praias, mar'],
  ['culture', 'cultural?, exposiciones', 'cultural?, exposicoes'],
  ['art', 'artes?, galerias?, pintura', 'artes?, galerias?, pintura'],
  ['history', 'historia, historic[oa]s?, ruinas', 'historia, historic[oa]s?, ruinas'],
  ['architecture', 'arquitectura', 'arquitetura'],
  ['sacred', 'sagrados?, religios[oa]s?', 'sagrados?, religios[oa]s?'],
  ['nature', 'naturaleza, cascadas?, animales', 'natureza, cachoeiras?, animais'],
  ['outdoors', '(?:al )?aire libre', '(?:ao )?ar livre'],
  ['views', 'vistas?, paisajes?, atardecer, fotos', 'vistas?, paisage(?:m|ns), por do sol, fotos'],
  ['food', 'comidas?, comiendo, gastronom[a-z]+', 'comidas?, comendo, gastronom[a-z]+, culinaria'],
  ['eat', 'comer', 'comer'],
  ['lunch', 'almuerzo, almorzamos', 'almoco, almocamos'],
  ['dinner', 'cena, cenamos', 'jantar, jantamos'],
  ['wine', 'vinos?', 'vinhos?'],
  ['cafes', 'cafes?, cafeterias?', 'cafes?, cafeterias?'],
  ['shopping', 'compras, tiendas', 'compras, lojas'],
  ['nightlife', 'vida nocturna, fiesta, bares, copas', 'vida noturna, baladas?, bares'],
  ['science', 'ciencias?, tecnologia', 'ciencias?, tecnologia'],
  ['music', 'musica, conciertos?', 'musica, shows'],
  ['hiking', 'senderismo, caminatas?, montanas?', 'trilhas?, caminhadas?, montanhas?'],
];

const CONDITION_ROWS: GlossaryRow[] = [
  [
    'hidden gems',
    '(?:poco|menos|nada) turistic[oa]s?, joyas ocultas',
    '(?:pouco|menos|nada) turistic[oa]s?, fora do obvio',
  ],
  ['normal pace', 'ritmo (?:normal|moderado)', 'ritmo (?:normal|moderado)'],
  ['relaxed', 'tranquil[oa]s?, relajad[oa]s?, lento', 'tranquil[oa]s?, devagar, lento'],
  ['relaxed', 'sin (?:prisas?|apuro), con calma', 'sem (?:pressa|correria), com calma'],
  ['lighter', 'aligerar?, liger[oa], livian[oa]', 'alivi(?:e|a|ar), leve'],
  ['less walking', '(?:caminar|andar) (?:menos|poco)', '(?:caminhar|andar) (?:menos|pouco)'],
  ['too busy', '(?:muy|demasiado) (?:cargado|lleno|intenso)', 'muito (?:cheio|corrido|puxado)'],
  ['too busy', 'agotador', '(?:cheio|corrido|puxado) demais, cansativo'],
  ['packed', 'intens[oa]s?, cargado, a tope, verlo todo', 'intens[oa]s?, cheio, corrido, ver tudo'],
  ['shorter', 'mas corto, acortar?', 'mais curto, encurt(?:e|a|ar)'],
  ['kids', 'nin[oa]s?, hij[oa]s?, bebes?, peques, chicos', 'criancas?, filh[oa]s?, bebes?'],
  ['with family', '(?:en )?familia', '(?:em )?familia'],
  ['rain', 'lluvia, llueve, llovera?, lloviendo, lluvioso', 'chuva, chove(?:r|ndo)?, chuvoso'],
  ['indoors', 'bajo techo, cubierto', 'cobertos?, lugar fechado'],
  ['cheap', 'barat[oa]s?, economic[oa]s?, mochilero', 'barat[oa]s?, economic[oa]s?, mochilao'],
  ['cheap', 'presupuesto, poco dinero, gastando poco', 'orcamento, pouco dinheiro, gastando pouco'],
  ['cheap', 'sin gastar(?: mucho)?', 'sem gastar(?: muito)?'],
  ['for free', 'gratis, gratuit[oa]s?', 'gratis, gratuit[oa]s?, de graca'],
  ['free', 'libres?', 'livres?'],
  ['too expensive', '(?:muy|demasiado) car[oa]', 'muito car[oa], car[oa] demais'],
  ['expensive', 'car[oa]', 'car[oa]'],
];

const PARTY_ROWS: GlossaryRow[] = [
  ['we are', 'somos, seremos', 'somos, seremos'],
  ['people', 'personas', 'pessoas'],
  ['adults', 'adultos?', 'adultos?'],
  ['friends', 'amig[oa]s', 'amig[oa]s'],
  ['parents', 'padres', '(?<=meus )pais'],
  ['partner', 'pareja, espos[oa], marido, mujer, novi[oa]', 'espos[oa], marido, namorad[oa]'],
  ['with my partner', 'en pareja, luna de miel', 'em casal, a dois, lua de mel'],
  ['alone', 'sola, (?<=(?:viajo|voy) )solo', 'sozinh[oa]'],
];

const NEED_ROWS: GlossaryRow[] = [
  [
    'wheelchair',
    'sillas? de ruedas, movilidad reducida',
    'cadeiras? de rodas, cadeirantes?, mobilidade reduzida',
  ],
  ['accessible', 'accesibles?, sin escaleras', 'acessive(?:l|is), sem escadas'],
  [
    'vegetarian',
    'vegetarian[oa]s?, no com(?:o|emos) carne',
    'vegetarian[oa]s?, nao com(?:o|emos) carne',
  ],
  ['vegan', 'vegan[oa]s?', 'vegan[oa]s?'],
  ['celiac', 'celiac[oa]s?, sin gluten', 'celiac[oa]s?, sem gluten'],
  ['allergy', 'alergias?, alergic[oa]s?, lactosa', 'alergias?, alergic[oa]s?'],
];

export const PREFERENCE_ROWS = [...INTEREST_ROWS, ...CONDITION_ROWS, ...NEED_ROWS, ...PARTY_ROWS];
