import { acknowledgement, id, pageOf, pageQuery } from "../schemas/common"
import { comment, commentInput, post, postInput, report, reportInput } from "../schemas/feed"
import { endpoint } from "./endpoint"

export const feedApi = {
  feed: endpoint({
    method: "get", path: "/feed", summary: "List posts from people you follow and from your races, newest first", access: "member",
    query: pageQuery, reply: pageOf(post),
  }),
  postsByUser: endpoint({ method: "get", path: "/users/:id/posts", summary: "List someone's posts", access: "member", query: pageQuery, reply: pageOf(post) }),
  postsOnEvent: endpoint({ method: "get", path: "/events/:id/posts", summary: "List the posts on a race's page", access: "member", query: pageQuery, reply: pageOf(post) }),
  createPost: endpoint({ method: "post", path: "/posts", summary: "Post", access: "member", body: postInput, reply: post, status: 201 }),
  readPost: endpoint({ method: "get", path: "/posts/:id", summary: "Read a post", access: "member", reply: post }),
  deletePost: endpoint({ method: "delete", path: "/posts/:id", summary: "Delete your post", access: "member", reply: acknowledgement }),
  hidePost: endpoint({ method: "post", path: "/posts/:id/hide", summary: "Hide a post, as a director or an operator", access: "member", reply: acknowledgement }),
  commentsOnPost: endpoint({
    method: "get", path: "/posts/:id/comments", summary: "List a post's comments, newest first", access: "member",
    query: pageQuery, reply: pageOf(comment),
  }),
  commentsOnEvent: endpoint({
    method: "get", path: "/events/:id/comments", summary: "List a race's comments, newest first", access: "member",
    query: pageQuery, reply: pageOf(comment),
  }),
  commentOnPost: endpoint({ method: "post", path: "/posts/:id/comments", summary: "Comment on a post", access: "member", body: commentInput, reply: comment, status: 201 }),
  commentOnEvent: endpoint({ method: "post", path: "/events/:id/comments", summary: "Comment on a race", access: "member", body: commentInput, reply: comment, status: 201 }),
  deleteComment: endpoint({ method: "delete", path: "/comments/:id", summary: "Delete your comment", access: "member", reply: acknowledgement }),
  hideComment: endpoint({ method: "post", path: "/comments/:id/hide", summary: "Hide a comment, as a director or an operator", access: "member", reply: acknowledgement }),
  report: endpoint({ method: "post", path: "/reports", summary: "Report a post or a comment", access: "member", body: reportInput, reply: acknowledgement, status: 201 }),
  reports: endpoint({
    method: "get", path: "/reports", summary: "List a race's open reports, or as an operator all of them", access: "member",
    query: pageQuery.extend({ eventId: id.optional() }), reply: pageOf(report),
  }),
  dismissReport: endpoint({ method: "post", path: "/reports/:id/dismiss", summary: "Close a report and keep the content", access: "member", reply: acknowledgement }),
}
