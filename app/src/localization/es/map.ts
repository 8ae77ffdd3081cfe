import type { map as source } from '../en/map';
import type { Translation } from '../translation';

export const map: Translation<typeof source> = {
  unavailable: {
    title: 'El mapa no está disponible',
    message: 'Las alertas, las llamadas y la descripción de la posición siguen funcionando.',
  },
};
