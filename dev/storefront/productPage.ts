import { html } from 'hono/html';

import { MARKETPLACES } from '../catalog/marketplaces';
import type { CustomersSay, DemoProduct, DemoReview, Offer, Ratings } from '../catalog/types';
import { PAGE_LANGUAGES, type PageLanguage } from './pageLanguages';

export const IMAGE_DIRECTORY = 'm.media-amazon.com/images/I';

/** The `html` tag escapes every interpolated string. */
type Markup = ReturnType<typeof html>;

export function renderProductPage(product: DemoProduct, reviews: DemoReview[]): Markup {
  const { title, illustration, offer, ratings, customersSay } = product;
  const language = PAGE_LANGUAGES[product.marketplace];
  const imageUrl = `https://${IMAGE_DIRECTORY}/${illustration}.png`;
  return html`<!doctype html>
    <html lang="${MARKETPLACES[product.marketplace].locale.toLowerCase()}">
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
      </head>
      <body>
        <div id="leftCol">
          ${illustration && html`<img id="landingImage" alt="${title}" src="${imageUrl}" />`}
        </div>
        <div id="centerCol">
          <h1 id="title"><span id="productTitle">${title}</span></h1>
          ${offer && renderHeadlinePrice(product, offer)}
        </div>
        <div id="rightCol">
          <form id="addToCart">
            <input type="hidden" id="ASIN" name="ASIN" value="${product.productId}" />
            <div id="desktop_buybox">
              ${offer && renderBuyingOption(product, offer)}
              <div id="availability">${offer ? language.inStock : language.unavailable}</div>
            </div>
          </form>
        </div>
        <div id="reviewsMedley">
          ${ratings && renderRatings(ratings, language)}
          ${customersSay && renderCustomersSay(customersSay)}
          ${product.reviewsRequireSignIn && renderSignInPrompt()}
          ${reviews.map((review) => renderReview(review, language))}
        </div>
      </body>
    </html>`;
}

function renderAmount(product: DemoProduct, amount: number): Markup {
  const { locale, currency } = MARKETPLACES[product.marketplace];
  const text = amount.toLocaleString(locale, {
    style: 'currency',
    currency: product.offer?.currency ?? currency,
  });
  return html`<span class="a-offscreen">${text}</span><span aria-hidden="true">${text}</span>`;
}

function renderHeadlinePrice(product: DemoProduct, { price, listPrice }: Offer): Markup {
  return html`<div id="apex_desktop">
    <div id="corePriceDisplay_desktop_feature_div">
      <span class="a-price priceToPay">${renderAmount(product, price)}</span>
      ${
        listPrice &&
        html`<span class="basisPrice">
          <span class="a-price a-text-price" data-a-strike="true">
            ${renderAmount(product, listPrice)}
          </span>
        </span>`
      }
    </div>
  </div>`;
}

function renderBuyingOption(product: DemoProduct, offer: Offer): Markup {
  return html`<div id="${offer.isUsed ? 'usedOnlyBuybox' : 'qualifiedBuybox'}">
    <div id="corePrice_feature_div">
      <span class="a-price">${renderAmount(product, offer.price)}</span>
    </div>
    <input type="submit" id="add-to-cart-button" />
  </div>`;
}

function renderRatings(ratings: Ratings, language: PageLanguage): Markup {
  return html`<span data-hook="rating-out-of-text">${language.formatRating(ratings.average)}</span>
    <span data-hook="total-review-count">${language.formatRatingCount(ratings.count)}</span>
    <ul id="histogramTable">
      ${ratings.percentages.map(
        (percentage) => html`<li><div role="progressbar" aria-valuenow="${percentage}"></div></li>`,
      )}
    </ul>`;
}

function renderCustomersSay({ summary, aspects }: CustomersSay): Markup {
  return html`<h3>Customers say</h3>
    <p data-testid="overall-summary">${summary}</p>
    ${aspects.map(({ name, positiveCount, negativeCount }) => {
      const mentionCount = positiveCount + negativeCount;
      return html`<span data-testid="aspect-label">${name}<span>(${mentionCount})</span></span>
        <div data-testid="mentions-inline">
          <span>${mentionCount} customers mention "${name}"</span>
          <span>${positiveCount} positive</span>
          <span>${negativeCount} negative</span>
        </div>`;
    })}`;
}

function renderSignInPrompt(): Markup {
  return html`<div data-csa-c-slot-id="cm-cr-dp-sign-in-prompt">
    <a href="/ap/signin">Sign in</a> to read reviews.
  </div>`;
}

function renderReview(review: DemoReview, language: PageLanguage): Markup {
  const votes = language.formatHelpfulVotes(review.helpfulVotes);
  return html`<div id="${review.id}" data-hook="review">
    <a class="a-profile" href="/gp/profile/amzn1.account.${review.reviewerId}">Customer</a>
    <i class="a-icon a-icon-star a-star-${review.stars}" data-hook="review-star-rating">
      <span class="a-icon-alt">${language.formatRating(review.stars)}</span>
    </i>
    <h5 data-hook="reviewTitle">${review.title}</h5>
    <span data-hook="review-date">${language.formatReviewDate(review.date)}</span>
    ${review.verifiedPurchase && html`<span data-hook="avp-badge">${language.verifiedPurchase}</span>`}
    <div data-hook="reviewText">
      <div data-hook="reviewRichContentContainer"><p>${review.text}</p></div>
      <div data-hook="reviewExpandButtonContainer">${language.readMore}</div>
    </div>
    ${review.helpfulVotes > 0 && html`<span data-hook="helpful-vote-statement">${votes}</span>`}
  </div>`;
}
