import type { KeywordTable } from './types';

/** Locations and generic phrases. They score nothing, and hide the shorter keywords inside them. */
export const NEUTRAL_KEYWORDS: KeywordTable = {
  other: {
    trade: `
      mercado pago, serv de, servicio de, serv prof*, servicio prof*, serv integ*, servicio integ*
      serv corp*, serv adm*, serv y, serv en, serv esp*, serv tec*, servicio tec*, servicios
      zona hotelera, ciudad universitaria, plaza universidad, av universidad, agua prieta, agua caliente
      aguascalientes, parque delta, parque lindavista, parque toreo, parque tezontle, parque puebla
      parque tepeyac, parque via, parque industrial, cabo san lucas, rincon de romos, molino del rey
      tacuba, tacubaya, iztacalco, atlacomulco, metropoli*, occidental, president*, independen*
      forest, everest, pinterest, cresta, ernesto, modesto, comercial, commercial, comercio, empresa*
      internacional, international, supervis*, superior, administra*, consultor, consultoria, consulting
      recursos, concurso, industrial, terminal, general, special, especial, nacional, mexicana de, santa fe
      pasado, atrasado, restante`,
  },
};
