import express from 'express';
import { DECLINE_REASONS, renderCheckoutPage, renderExpiredPage } from './checkoutPage.js';

export function getCheckoutPath(processorRef) {
  return `/dev/checkout/${processorRef}`;
}

/** Serves the fake processor's hosted checkout. A POST without `declineCode` approves the payment. */
export function createCheckoutRouter({ findPayment, approvePayment, declinePayment }) {
  function loadPendingPayment(request, response, next) {
    const payment = findPayment(request.params.processorRef);
    if (!payment) return response.status(404).send(renderExpiredPage());
    if (payment.status !== 'pending') return response.redirect(303, payment.returnUrl);

    response.locals.payment = payment;
    return next();
  }

  function showCheckout(_request, response) {
    response.send(renderCheckoutPage(response.locals.payment));
  }

  function submitCheckout(request, response) {
    const { processorRef } = request.params;
    const failureReason = DECLINE_REASONS.get(request.body?.declineCode);
    if (failureReason) declinePayment(processorRef, failureReason);
    else approvePayment(processorRef);

    response.redirect(303, response.locals.payment.returnUrl);
  }

  const router = express.Router();
  router
    .route(getCheckoutPath(':processorRef'))
    .get(loadPendingPayment, showCheckout)
    .post(loadPendingPayment, express.urlencoded(), submitCheckout);
  return router;
}
