import type en from '../en/camera';

export default {
  title: 'Cámara'
} satisfies typeof en;
