/** On every reply from an endpoint. A captive portal can answer 200 too, even in JSON. */
export const SERVER_MARK = 'Racket-League';

export const SERVICE_WORKER_PATH = '/service-worker.js';
