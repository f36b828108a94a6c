declare module 'axios/dist/node/axios.cjs' {
  export * from 'axios';
}
