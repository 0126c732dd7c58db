import type { ErrorRequestHandler, RequestHandler } from 'express';
import type { Dependencies } from '../../dependencies.ts';
import { convertToProblem } from '../../http/error-handler.ts';
import { problemStatuses } from '../../http/problem.ts';
import { renderNotFoundPage, renderUnavailablePage } from './render-site-pages.ts';
import { encodeDocument, sendDocument } from './send-document.ts';

const RETRY_AFTER_SECONDS = '60';

/** The last handlers of the app: they answer unmatched and failed requests outside the API. */
export function createErrorPages({ config, logger }: Dependencies) {
  const notFoundPage = encodeDocument(renderNotFoundPage(config));
  const unavailablePage = encodeDocument(renderUnavailablePage(config));

  const handleNotFound: RequestHandler = (_request, response) =>
    sendDocument(response.status(404), notFoundPage);

  const handleError: ErrorRequestHandler = (error, request, response, next) => {
    if (response.headersSent) return next(error);
    const status = problemStatuses[convertToProblem(error, logger).code];
    if (status < 500) return handleNotFound(request, response, next);
    sendDocument(response.status(status).set('Retry-After', RETRY_AFTER_SECONDS), unavailablePage);
  };

  return [handleNotFound, handleError];
}
