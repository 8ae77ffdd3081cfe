const LONG_SPANISH_NAMES = {
  owner: 'Inmaculada Fernández de la Torre',
  member: 'Francisco Javier Echeverría',
  contact: 'Rosa María Villalobos',
  wearer: 'María del Carmen Santisteban',
  secondWearer: 'José Antonio Bartolomé',
  thirdWearer: 'Ramón Hermenegildo Ruiz',
  homeZone: 'Casa de la calle Mallorca',
  secondZone: 'Centro de día Nuestra Señora del Pilar',
};

/** The smallest supported screen with the longest texts. */
export const SMALL_SPANISH_PHONE = {
  locale: 'es-ES',
  viewport: { width: 320, height: 568 },
  insets: '20,0',
  names: LONG_SPANISH_NAMES,
};
