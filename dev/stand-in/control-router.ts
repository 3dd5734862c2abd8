import { Router } from 'express';

import { createLumavexApplication } from '../sample/late-application';
import { faultSchema, type StandInState } from './stand-in-state';

export function createControlRouter(state: StandInState): Router {
  return Router()
    .post('/fault/:fault', (request, response) => {
      const fault = faultSchema.safeParse(request.params.fault).data;
      if (!fault) {
        response
          .status(400)
          .type('text')
          .send(`fault must be one of: ${faultSchema.options.join(', ')}\n`);
        return;
      }
      state.fault = fault;
      response.sendStatus(204);
    })
    .post('/approve-announced', (_request, response) => {
      state.openFda.records['drug/drugsfda'] = [createLumavexApplication(state.openFda.dataDate)];
      response.sendStatus(204);
    });
}
