import type { SeedInsight } from '../types';

export const VIENNA_INSIGHTS: SeedInsight[] = [
  {
    id: 'insight-84',
    authorId: 'longtext',
    category: 'localEvents',
    place: {
      name: 'Wiener Straßenbahn- und Verkehrsmuseum Remise, Ludwig-Koeßler-Platz, Erdberg',
      lat: 48.1966,
      lng: 16.4085,
    },
    rating: 4,
    fileNames: ['tallinn-christmas-market.jpg'],
    title:
      'Straßenbahnjubiläumsveranstaltung: 路面電車の祭典 و مهرجان الترام и трамвайный парад 🚋',
    body: 'Donaudampfschifffahrtselektrizitätenhauptbetriebswerkbauunterbeamtengesellschaft is the only word long enough for the queue, so arrive before the doors open.\n\n古い車庫には百年以上前の車両が並んでいて、運転席に座ることもできます。係の方がとても親切で、一台ずつ歴史を説明してくれました。\n\nوصلنا في الصباح الباكر وركبنا أقدم عربة في المدينة، وكانت الرحلة من أجمل ما رأيت في حياتي.\n\nПосле музея обязательно прогуляйтесь вдоль Дунайского канала до Пратера: это займёт около получаса.\n\nรถรางเก่าสวยมากและเจ้าหน้าที่ใจดีทุกคน 🚋🚋🚋',
  },
];
