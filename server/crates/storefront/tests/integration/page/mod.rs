mod classification;
mod offers;
mod product;
mod reviews;
